export const restrictionTables = {};

export const restrictionValues = {};
