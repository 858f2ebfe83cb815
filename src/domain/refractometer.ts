interface RefractometerInput {
  originalBrix: number;
  currentBrix: number;
  wortCorrectionFactor: number;
}

/** Estimates SG in the presence of alcohol: Novotný's quadratic (Zymurgy, July/August 2017). */
export function calculateRefractometerGravity({
  originalBrix,
  currentBrix,
  wortCorrectionFactor,
}: RefractometerInput): number {
  const original = originalBrix / wortCorrectionFactor;
  const current = currentBrix / wortCorrectionFactor;
  return (
    1 +
    1.335e-5 * original ** 2 -
    3.239e-5 * original * current +
    2.916e-5 * current ** 2 -
    2.421e-3 * original +
    6.219e-3 * current
  );
}
