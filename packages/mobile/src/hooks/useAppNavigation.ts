import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { RootParamList } from "@/routes";

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}
