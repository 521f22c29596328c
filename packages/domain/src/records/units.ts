export const KG_PER_LB = 0.45359237;
export const GLUCOSE_MG_DL_PER_MMOL_L = 18.016;
