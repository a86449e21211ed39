/** The files of app/, collected by Metro. */
export const routeContext = require.context("../app");
