// Android and browsers have no system model that the app can reach.
export default { supports: () => false };
