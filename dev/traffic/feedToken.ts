/** The TRAFFIC_FEED_TOKEN of the development server. */
export const DEVELOPMENT_FEED_TOKEN = 'development-traffic-feed-token';
