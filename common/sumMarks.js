/** Sums marks of up to two decimal places without floating-point error. */
export function sumMarks(marks) {
  return marks.reduce((hundredths, mark) => hundredths + Math.round(mark * 100), 0) / 100;
}
