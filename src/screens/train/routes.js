export const trainRoutes = [];
