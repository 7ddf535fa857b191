/** One project or one site. */
export interface EquipmentScope {
  label: string;
  projectId?: string;
  site?: string;
}

export interface ListFilter {
  search: string;
  isDueOnly: boolean;
  scope?: EquipmentScope;
}

export const emptyListFilter: ListFilter = { search: '', isDueOnly: false };
