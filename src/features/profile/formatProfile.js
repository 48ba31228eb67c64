/** Hides the first three digits and the check digits of an 11-digit CPF: `***.982.247-**`. */
export function maskCpf(cpf) {
  return `***.${cpf.slice(3, 6)}.${cpf.slice(6, 9)}-**`;
}
