import type { BillingService } from "../BillingService";

export const deviceBilling = {} as BillingService;
