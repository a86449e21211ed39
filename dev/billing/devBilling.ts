import AsyncStorage from "@react-native-async-storage/async-storage";

import { createFakeBilling } from "./createFakeBilling";

export const devBilling = createFakeBilling(AsyncStorage);
