import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LegalDocumentName } from '@yedina/contract/legal';
import type { Queue } from '@yedina/contract/moderation';
import type { Role } from '@yedina/contract/user';

/** A role has some of these as tabs. It reaches the others as ordinary screens. */
export type TabName =
  | 'Home'
  | 'Orders'
  | 'Settings'
  | 'Dashboard'
  | 'Products'
  | 'Nearby'
  | 'Scan'
  | 'Qr'
  | 'Projects'
  | 'Certificates'
  | 'Desk';
export type TabRoutes = Record<TabName, undefined>;

export const tabsByRole: Record<Role, TabName[]> = {
  shopper: ['Home', 'Nearby', 'Scan', 'Orders', 'Settings'],
  business: ['Home', 'Projects', 'Orders', 'Certificates', 'Settings'],
  artisan: ['Dashboard', 'Products', 'Qr', 'Orders', 'Settings'],
  moderator: ['Desk', 'Home', 'Settings'],
};

export type SellerTask = 'ordersToAnswer' | 'ordersToShip' | 'transfersToConfirm';

export type Routes = TabRoutes & {
  Welcome: undefined;
  RoleChoice: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Inbox: undefined;
  Legal: { name: LegalDocumentName };
  DeleteAccount: undefined;

  Product: { productId: string };
  Reviews: { productId: string };
  Shop: { shopId: string };
  Favourites: undefined;
  PhotoViewer: { title: string; photoKeys: string[]; index: number; isPrivate?: boolean };

  Cart: undefined;
  Checkout: undefined;
  Placed: { orderIds: string[]; wasUnanswered?: boolean };
  /** Pays these orders one after the other. */
  Payment: { orderIds: string[] };
  Order: { orderId: string };
  ReviewForm: { orderId: string; productId: string };

  ShopForm: undefined;
  /** With neither, a new product. */
  ProductForm: { productId?: string; draftId?: string };
  Task: { task: SellerTask };
  Payouts: undefined;
  Refunds: undefined;

  QrCode: { chargeId: string };
  QrSales: undefined;
  QrPayment: { chargeId: string };

  Workshops: undefined;
  ProjectForm: { shopId: string; shopName: string };
  Project: { projectId: string };
  QuoteForm: { projectId: string };
  AcceptQuote: { projectId: string };
  MilestoneForm: { projectId: string };

  Queue: { queue: Queue };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** A screen with its parameters, in a form that can be stored. */
export type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? { name: Name; params?: Routes[Name] }
    : { name: Name; params: Routes[Name] };
}[keyof Routes];
