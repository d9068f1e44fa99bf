export const cvStudio = {};
