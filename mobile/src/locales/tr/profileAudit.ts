export const profileAudit = {};
