export const timeOff = {};
