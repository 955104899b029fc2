export type AccountRoutes = {
  EditUsername: undefined;
};
