import { ApproveInstructionsScreen } from "@/features/products/automation/ApproveInstructionsScreen";
import { CashOutScreen } from "@/features/products/automation/CashOutScreen";
import { ComingUpScreen } from "@/features/products/automation/ComingUpScreen";
import { EditOrderScreen } from "@/features/products/automation/EditOrderScreen";
import { InstructionResultScreen } from "@/features/products/automation/InstructionResultScreen";
import { InstructionScreen } from "@/features/products/automation/InstructionScreen";
import { NewPriceAlertScreen } from "@/features/products/automation/NewPriceAlertScreen";
import { PriceAlertScreen } from "@/features/products/automation/PriceAlertScreen";
import { RepeatScreen } from "@/features/products/automation/RepeatScreen";
import { WhenScreen } from "@/features/products/automation/WhenScreen";
import { RootStack } from "@/navigation/RootStack";

export const automationScreens = (
  <RootStack.Group>
    <RootStack.Screen name="When" component={WhenScreen} />
    <RootStack.Screen name="ComingUp" component={ComingUpScreen} />
    <RootStack.Screen name="Instruction" component={InstructionScreen} />
    <RootStack.Screen
      name="InstructionResult"
      component={InstructionResultScreen}
      options={{ animation: "fade" }}
    />
    <RootStack.Screen
      name="ApproveInstructions"
      component={ApproveInstructionsScreen}
    />
    <RootStack.Screen name="Repeat" component={RepeatScreen} />
    <RootStack.Screen name="EditOrder" component={EditOrderScreen} />
    <RootStack.Screen name="CashOut" component={CashOutScreen} />
    <RootStack.Screen name="NewPriceAlert" component={NewPriceAlertScreen} />
    <RootStack.Screen name="PriceAlert" component={PriceAlertScreen} />
  </RootStack.Group>
);
