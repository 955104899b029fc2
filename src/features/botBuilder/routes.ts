import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ScreenProps } from '@shared/navigation/routes';

/** The screens that share one `FlowEditor`. */
export type BuilderRoutes = {
  Canvas: undefined;
  BlockEditor: { nodeId: string };
  TestRun: undefined;
  Versions: undefined;
};

export type BuilderScreenProps<Name extends keyof BuilderRoutes> = CompositeScreenProps<
  NativeStackScreenProps<BuilderRoutes, Name>,
  ScreenProps<'BotBuilder'>
>;
