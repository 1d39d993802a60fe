export const eatRoutes = [];
