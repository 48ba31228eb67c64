import { createUniqueEmail } from './accounts.mjs';

/** Creates an owner whose only venue is a draft, and who has no payout account. */
export async function createDraftOwner(createApi) {
  const email = createUniqueEmail();
  const api = await createApi(email);
  await api.post('/owner/venues', {
    name: 'Praia Pinheiros',
    address: 'Rua dos Pinheiros, 1200',
    district: 'Pinheiros',
    city: 'São Paulo',
    state: 'SP',
    lat: -23.566,
    lng: -46.689,
    confirmsPin: true,
    amenities: [],
    allowsDeposit: true,
    allowsMonthly: true,
  });
  return email;
}

export async function switchToOwnerMode(page) {
  await page.getByRole('tab', { name: /Perfil|Profile/ }).click();
  await page.getByRole('button', { name: /modo dono|owner mode/ }).click();
}

/** Opens the app as `email`, in owner mode, on the tab whose title matches `tabName`. */
export async function openOwnerTab(openApp, email, tabName) {
  const page = await openApp({ email });
  await switchToOwnerMode(page);
  await page.getByRole('tab', { name: tabName }).click();
  return page;
}
