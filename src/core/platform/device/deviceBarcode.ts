import type { BarcodeService } from "../BarcodeService";

export const deviceBarcode = {} as BarcodeService;
