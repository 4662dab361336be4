export { BikeTab as default } from '@/components/bike/BikeTab';
