import { createPagedEndpoint } from '../../hooks/usePagedList';

export const venuePagesEndpoint = createPagedEndpoint('searchVenuePages', {
  getRequest: params => ({ url: '/venues', params }),
  tags: ['search'],
});
