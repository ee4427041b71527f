/** What the wellbore drawings show. All depths are measured depths. */
export type Wellbore = {
  bottomDepthFt: number;
  /** Null in a vertical well. */
  heelDepthFt: number | null;
  fillHeightFt: number;
  shallowestTagFt: number;
  deepestTagFt: number;
  formatDepth(depthFt: number): string;
};
