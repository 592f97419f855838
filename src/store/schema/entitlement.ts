export const entitlementValues = {};
