export const requestsOf = async (user) => (await user.get('/requests/mine')).items;
