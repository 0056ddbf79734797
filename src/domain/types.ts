/** Names for the wire types that are generated from the server's OpenAPI document. */
import type { components } from './api.generated';

export type Schemas = components['schemas'];

export type Business = Schemas['Business'];
export type Branch = Schemas['Branch'];
export type Member = Schemas['Member'];
export type MetalRate = Schemas['MetalRate'];
export type Item = Schemas['Item'];
export type ItemMovement = Schemas['ItemMovement'];
export type RawLot = Schemas['RawLot'];
export type LotMovement = Schemas['LotMovement'];
export type CountSession = Schemas['CountSession'];
export type Customer = Schemas['Customer'];
export type Sale = Schemas['Sale'];
export type SaleLine = Schemas['SaleLine'];
export type Payment = Schemas['Payment'];
export type ReviewCase = Schemas['ReviewCase'];
export type Vendor = Schemas['Vendor'];
export type PurchaseOrder = Schemas['PurchaseOrder'];
export type PurchaseLine = Schemas['PurchaseLine'];

export type Role = Member['role'];
export type Metal = Item['metal'];
export type MakingMode = Item['makingMode'];
export type ItemStatus = Item['status'];
export type PaymentMethod = Payment['method'];

export type Collection = keyof Schemas['Changes'];
export type RowByCollection = { [Name in Collection]: Schemas['Changes'][Name][number] };

export type Mutation = Schemas['PushRequest']['mutations'][number];
export type MutationType = Mutation['type'];
export type PayloadByType = { [Entry in Mutation as Entry['type']]: Entry['payload'] };

export interface Coordinates {
  lat: number;
  lng: number;
}
