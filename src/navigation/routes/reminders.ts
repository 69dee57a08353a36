export const remindersRoutes = {};
