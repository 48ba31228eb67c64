/** Hides the first three digits and the check digits of an 11-digit CPF: `***.982.247-**`. */
export function maskCpf(cpf) {
  return `***.${cpf.slice(3, 6)}.${cpf.slice(6, 9)}-**`;
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name) {
  const letters = name.split(' ').map(([firstLetter]) => firstLetter);
  return [letters[0], ...letters.slice(1).slice(-1)].join('').toUpperCase();
}
