import { AddBankAccountScreen } from "@/features/money/bankAccounts/AddBankAccountScreen";
import { BankAccountsScreen } from "@/features/money/bankAccounts/BankAccountsScreen";
import { BankPickerScreen } from "@/features/money/bankAccounts/BankPickerScreen";
import { FundScreen } from "@/features/products/funding/FundScreen";
import { WithdrawScreen } from "@/features/products/withdrawals/WithdrawScreen";
import { RootStack } from "@/navigation/RootStack";

export const nairaScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Fund" component={FundScreen} />
    <RootStack.Screen name="Withdraw" component={WithdrawScreen} />
    <RootStack.Screen name="BankAccounts" component={BankAccountsScreen} />
    <RootStack.Screen name="AddBankAccount" component={AddBankAccountScreen} />
    <RootStack.Screen
      name="BankPicker"
      component={BankPickerScreen}
      options={{ animation: "slide_from_bottom" }}
    />
  </RootStack.Group>
);
