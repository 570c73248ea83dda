export const managerOffers = {};
