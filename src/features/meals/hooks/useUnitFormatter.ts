import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";

const FRACTION_DIGITS_BY_UNIT = { grams: 0, kcal: 0, ml: 0, kg: 1, litres: 1 };

type Unit = keyof typeof FRACTION_DIGITS_BY_UNIT;

/** Returns a function that formats a value with its unit, e.g. "2,759 kcal". */
export function useUnitFormatter(): (value: number, unit: Unit) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (value, unit) =>
    t(`meals.units.${unit}`, {
      value: formatNumber(value, FRACTION_DIGITS_BY_UNIT[unit]),
    });
}
