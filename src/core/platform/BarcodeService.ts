export interface BarcodeService {}
