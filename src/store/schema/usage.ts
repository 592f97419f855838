export const usageTables = {};

export const usageValues = {};
