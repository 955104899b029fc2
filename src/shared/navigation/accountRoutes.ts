export type AccountRoutes = {
  EditUsername: undefined;
  UserProfile: { userId: string };
};
