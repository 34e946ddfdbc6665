/** API_URL is the address of the Vialtrail server, such as https://sampling.example.org. */
module.exports = ({ config }) => ({ ...config, extra: { apiUrl: process.env.API_URL } });
