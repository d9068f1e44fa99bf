export const tailoring = {};
