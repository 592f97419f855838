export const digestTables = {};

export const digestValues = {};
