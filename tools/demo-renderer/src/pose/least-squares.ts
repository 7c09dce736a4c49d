const DERIVATIVE_STEP = 1e-5;
const MAX_ITERATION_COUNT = 60;
const MIN_IMPROVEMENT = 1e-11;

const getDotProduct = (a: number[], b: number[]) =>
  a.reduce((sum, value, index) => sum + value * b[index], 0);

/** Gauss-Jordan elimination without pivoting, which a positive definite `matrix` does not need. */
function solveLinearSystem(matrix: number[][], constants: number[]): number[] {
  const rows = matrix.map((row, index) => [...row, constants[index]]);
  for (let pivot = 0; pivot < rows.length; pivot++) {
    const pivotRow = rows[pivot].map((value) => value / rows[pivot][pivot]);
    for (const [index, row] of rows.entries()) {
      rows[index] =
        index === pivot ? pivotRow : row.map((value, column) => value - row[pivot] * pivotRow[column]);
    }
  }
  return rows.map((row) => row[rows.length]);
}

/** Levenberg-Marquardt: the values near `initialValues` that minimise the sum of squared residuals. */
export function minimizeResiduals(getResiduals: (values: number[]) => number[], initialValues: number[]) {
  let values = initialValues;
  let residuals = getResiduals(values);
  let damping = 0.02;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const jacobian = values.map((_, variable) =>
      getResiduals(values.map((value, index) => (index === variable ? value + DERIVATIVE_STEP : value))).map(
        (residual, index) => (residual - residuals[index]) / DERIVATIVE_STEP,
      ),
    );
    const step = solveLinearSystem(
      jacobian.map((a, row) =>
        jacobian.map((b, column) => getDotProduct(a, b) + (row === column ? damping : 0)),
      ),
      jacobian.map((derivatives) => getDotProduct(derivatives, residuals)),
    );
    const nextValues = values.map((value, index) => value - step[index]);
    const nextResiduals = getResiduals(nextValues);
    const improvement = getDotProduct(residuals, residuals) - getDotProduct(nextResiduals, nextResiduals);
    if (improvement > 0) [values, residuals] = [nextValues, nextResiduals];
    if (Math.abs(improvement) < MIN_IMPROVEMENT) break;
    damping *= improvement > 0 ? 0.2 : 8;
  }
  return values;
}
