import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { InboxScreen } from '../screens/account/InboxScreen';
import { LegalScreen } from '../screens/account/LegalScreen';
import { RoleChoiceScreen } from '../screens/account/RoleChoiceScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { AcceptQuoteScreen } from '../screens/business/AcceptQuoteScreen';
import { MilestoneFormScreen } from '../screens/business/MilestoneFormScreen';
import { ProjectFormScreen } from '../screens/business/ProjectFormScreen';
import { ProjectScreen } from '../screens/business/ProjectScreen';
import { QuoteFormScreen } from '../screens/business/QuoteFormScreen';
import { WorkshopsScreen } from '../screens/business/WorkshopsScreen';
import { CartScreen } from '../screens/checkout/CartScreen';
import { CheckoutScreen } from '../screens/checkout/CheckoutScreen';
import { PaymentScreen } from '../screens/checkout/PaymentScreen';
import { PlacedScreen } from '../screens/checkout/PlacedScreen';
import { FavouritesScreen } from '../screens/market/FavouritesScreen';
import { PhotoViewerScreen } from '../screens/market/PhotoViewerScreen';
import { ProductScreen } from '../screens/market/ProductScreen';
import { ReviewsScreen } from '../screens/market/ReviewsScreen';
import { ShopScreen } from '../screens/market/ShopScreen';
import { QueueScreen } from '../screens/moderator/QueueScreen';
import { OrderScreen } from '../screens/orders/OrderScreen';
import { ReviewFormScreen } from '../screens/orders/ReviewFormScreen';
import { QrCodeScreen } from '../screens/qr/QrCodeScreen';
import { QrPaymentScreen } from '../screens/qr/QrPaymentScreen';
import { QrSalesScreen } from '../screens/qr/QrSalesScreen';
import { PayoutsScreen } from '../screens/seller/PayoutsScreen';
import { ProductFormScreen } from '../screens/seller/ProductFormScreen';
import { RefundsScreen } from '../screens/seller/RefundsScreen';
import { ShopFormScreen } from '../screens/seller/ShopFormScreen';
import { TaskScreen } from '../screens/seller/TaskScreen';
import { mainScreens } from './main-screens';
import type { Routes, TabName } from './routes';
import { Tabs } from './Tabs';

export type Stage = 'welcome' | 'choosing-role' | 'inside';

export const RootStack = createNativeStackNavigator<Routes>();
const { Screen } = RootStack;

export function screensAt(stage: Stage, tabNames: TabName[]): ReactNode {
  return (
    <>
      {stage === 'inside' && screensInside(tabNames)}
      {stage !== 'welcome' && <Screen name="RoleChoice" component={RoleChoiceScreen} />}
      <Screen name="Welcome" component={WelcomeScreen} />
      <Screen name="Legal" component={LegalScreen} />
    </>
  );
}

function screensInside(tabNames: TabName[]): ReactNode {
  const otherMainNames = (Object.keys(mainScreens) as TabName[]).filter(
    (name) => !tabNames.includes(name),
  );
  return (
    <>
      <Screen name="Tabs" component={Tabs} />
      {otherMainNames.map((name) => (
        <Screen key={name} name={name} component={mainScreens[name].component} />
      ))}
      <Screen name="Inbox" component={InboxScreen} />
      <Screen name="DeleteAccount" component={DeleteAccountScreen} />

      <Screen name="Product" component={ProductScreen} />
      <Screen name="Reviews" component={ReviewsScreen} />
      <Screen name="Shop" component={ShopScreen} />
      <Screen name="Favourites" component={FavouritesScreen} />
      <Screen name="PhotoViewer" component={PhotoViewerScreen} />

      <Screen name="Cart" component={CartScreen} />
      <Screen name="Checkout" component={CheckoutScreen} />
      <Screen name="Placed" component={PlacedScreen} />
      <Screen name="Payment" component={PaymentScreen} />
      <Screen name="Order" component={OrderScreen} />
      <Screen name="ReviewForm" component={ReviewFormScreen} />

      <Screen name="ShopForm" component={ShopFormScreen} />
      <Screen name="ProductForm" component={ProductFormScreen} />
      <Screen name="Task" component={TaskScreen} />
      <Screen name="Payouts" component={PayoutsScreen} />
      <Screen name="Refunds" component={RefundsScreen} />

      <Screen name="QrCode" component={QrCodeScreen} />
      <Screen name="QrSales" component={QrSalesScreen} />
      <Screen name="QrPayment" component={QrPaymentScreen} />

      <Screen name="Workshops" component={WorkshopsScreen} />
      <Screen name="ProjectForm" component={ProjectFormScreen} />
      <Screen name="Project" component={ProjectScreen} />
      <Screen name="QuoteForm" component={QuoteFormScreen} />
      <Screen name="AcceptQuote" component={AcceptQuoteScreen} />
      <Screen name="MilestoneForm" component={MilestoneFormScreen} />

      <Screen name="Queue" component={QueueScreen} />
    </>
  );
}
