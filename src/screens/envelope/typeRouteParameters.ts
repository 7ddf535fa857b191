export type TypeRouteParameters = {
  /** A fresh id when `isNew`. */
  typeId: string;
  isNew?: boolean;
  /** The stored type that a new one starts as a copy of. */
  sourceTypeId?: string;
};
