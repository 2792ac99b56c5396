import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type StackParams = {
  Library: undefined;
  Editor: { projectId: string };
  Play: { projectId: string };
  Export: { projectId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
