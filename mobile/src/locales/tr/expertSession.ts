export const expertSession = {};
