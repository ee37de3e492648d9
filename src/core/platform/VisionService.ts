export interface VisionService {
  /** False in a build that has no vision endpoint. */
  isConfigured(): boolean;
}
