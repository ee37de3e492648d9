import type { DocumentService } from "../DocumentService";

export const deviceDocuments = {} as DocumentService;
