CREATE TYPE "public"."subject_type" AS ENUM('order', 'payout', 'shop', 'product', 'project', 'projects');--> statement-breakpoint
CREATE TYPE "public"."photo_use" AS ENUM('profile', 'product', 'project');--> statement-breakpoint
CREATE TYPE "public"."decision_kind" AS ENUM('shop_verified', 'shop_refused', 'shop_change_approved', 'shop_change_refused', 'shop_suspended', 'shop_reinstated', 'product_hidden', 'product_restored', 'review_kept', 'review_hidden');--> statement-breakpoint
CREATE TYPE "public"."note_author" AS ENUM('buyer', 'seller');--> statement-breakpoint
CREATE TYPE "public"."ready_phrase" AS ENUM('write_only', 'when', 'ships_soon', 'needs_more_time', 'confirm_address', 'transfer_made', 'thanks');--> statement-breakpoint
CREATE TYPE "public"."actor" AS ENUM('buyer', 'seller', 'moderator', 'system');--> statement-breakpoint
CREATE TYPE "public"."order_event_kind" AS ENUM('placed', 'reminded', 'paid', 'accepted', 'shipped', 'delivered', 'rejected', 'cancelled', 'out_of_stock', 'lapsed', 'code_spent', 'shop_closed', 'late_transfer', 'problem_reported', 'problem_closed');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('awaiting_payment', 'paid', 'accepted', 'shipped', 'delivered', 'cancelled', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."payment_method" AS ENUM('online', 'transfer', 'qr');--> statement-breakpoint
CREATE TYPE "public"."attempt_status" AS ENUM('open', 'abandoned', 'expired', 'paid');--> statement-breakpoint
CREATE TYPE "public"."payout_status" AS ENUM('pending', 'sent');--> statement-breakpoint
CREATE TYPE "public"."category" AS ENUM('jewelry', 'bags', 'home_decor', 'textiles', 'pottery', 'gifts');--> statement-breakpoint
CREATE TYPE "public"."product_status" AS ENUM('draft', 'published', 'hidden');--> statement-breakpoint
CREATE TYPE "public"."project_event_kind" AS ENUM('sent', 'quoted', 'accepted', 'reopened', 'paid', 'started', 'completed', 'declined', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."project_status" AS ENUM('sent', 'quoted', 'accepted', 'in_progress', 'completed', 'declined', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."project_type" AS ENUM('corporate_gift', 'gift_set', 'custom');--> statement-breakpoint
CREATE TYPE "public"."qr_charge_status" AS ENUM('open', 'paid', 'expired');--> statement-breakpoint
CREATE TYPE "public"."refund_debtor" AS ENUM('platform', 'shop');--> statement-breakpoint
CREATE TYPE "public"."refund_reason" AS ENUM('out_of_stock', 'rejected', 'cancelled', 'paid_twice', 'wrong_amount', 'paid_too_late');--> statement-breakpoint
CREATE TYPE "public"."refund_status" AS ENUM('due', 'sent');--> statement-breakpoint
CREATE TYPE "public"."governorate" AS ENUM('Tunis', 'Ariana', 'Ben Arous', 'Manouba', 'Nabeul', 'Zaghouan', 'Bizerte', 'Beja', 'Jendouba', 'Kef', 'Siliana', 'Kairouan', 'Kasserine', 'Sidi Bouzid', 'Sousse', 'Monastir', 'Mahdia', 'Sfax', 'Gafsa', 'Tozeur', 'Kebili', 'Gabes', 'Medenine', 'Tataouine');--> statement-breakpoint
CREATE TYPE "public"."shop_status" AS ENUM('draft', 'pending', 'verified', 'suspended');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('fr', 'ar', 'en');--> statement-breakpoint
CREATE TYPE "public"."provider" AS ENUM('google', 'facebook');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('shopper', 'business', 'artisan', 'moderator');--> statement-breakpoint
CREATE TABLE "certificates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" integer GENERATED ALWAYS AS IDENTITY (sequence name "certificates_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"public_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"business_id" uuid NOT NULL,
	"company_name" text NOT NULL,
	"association_name" text NOT NULL,
	"items_count" integer NOT NULL,
	"lines" jsonb NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "certificates_public_id_unique" UNIQUE("public_id"),
	CONSTRAINT "certificates_order_id_unique" UNIQUE("order_id")
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favourites_user_id_product_id_pk" PRIMARY KEY("user_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"operation" text NOT NULL,
	"key" text NOT NULL,
	"created_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_operation_key_pk" PRIMARY KEY("user_id","operation","key")
);
--> statement-breakpoint
CREATE TABLE "inbox_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "inbox_items_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"values" jsonb NOT NULL,
	"subject_type" "subject_type" NOT NULL,
	"subject_id" uuid NOT NULL,
	"order_id" uuid,
	"is_read" boolean DEFAULT false NOT NULL,
	"is_pushed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"key" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"used_for" "photo_use",
	"unused_since" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "decisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"moderator_id" uuid NOT NULL,
	"kind" "decision_kind" NOT NULL,
	"subject_id" uuid NOT NULL,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid,
	"project_id" uuid,
	"author_id" uuid NOT NULL,
	"author" "note_author" NOT NULL,
	"text" text,
	"phrase" "ready_phrase",
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notes_have_one_subject" CHECK (num_nonnulls("notes"."order_id", "notes"."project_id") = 1),
	CONSTRAINT "notes_say_something" CHECK (num_nonnulls("notes"."text", "notes"."phrase") > 0)
);
--> statement-breakpoint
CREATE TABLE "order_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "order_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"kind" "order_event_kind" NOT NULL,
	"status" "order_status" NOT NULL,
	"actor" "actor" NOT NULL,
	"user_id" uuid,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_items" (
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"product_id" uuid,
	"title" text NOT NULL,
	"photo_key" uuid,
	"unit_millimes" integer NOT NULL,
	"qty" integer NOT NULL,
	CONSTRAINT "order_items_order_id_position_pk" PRIMARY KEY("order_id","position"),
	CONSTRAINT "order_items_amounts_positive" CHECK ("order_items"."unit_millimes" > 0 and "order_items"."qty" > 0)
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reference" text NOT NULL,
	"buyer_id" uuid NOT NULL,
	"shop_id" uuid NOT NULL,
	"shop_name" text NOT NULL,
	"subtotal_millimes" integer NOT NULL,
	"shipping_millimes" integer NOT NULL,
	"total_millimes" integer NOT NULL,
	"method" "payment_method" NOT NULL,
	"status" "order_status" DEFAULT 'awaiting_payment' NOT NULL,
	"address" jsonb,
	"iban" text,
	"refund_iban" text,
	"payment_ref" text,
	"project_id" uuid,
	"qr_charge_id" uuid,
	"is_for_business" boolean DEFAULT false NOT NULL,
	"carrier" text,
	"tracking_no" text,
	"reminded_at" timestamp (3) with time zone,
	"transfer_received_at" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	"shipped_at" timestamp (3) with time zone,
	"problem_reported_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "orders_reference_unique" UNIQUE("reference"),
	CONSTRAINT "orders_amounts_positive" CHECK ("orders"."subtotal_millimes" > 0 and "orders"."shipping_millimes" >= 0),
	CONSTRAINT "orders_total_adds_up" CHECK ("orders"."total_millimes" = "orders"."subtotal_millimes" + "orders"."shipping_millimes"),
	CONSTRAINT "orders_shipped_are_tracked" CHECK ("orders"."status" <> 'shipped' or "orders"."tracking_no" is not null)
);
--> statement-breakpoint
CREATE TABLE "payment_attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"payment_ref" text NOT NULL,
	"payment_url" text NOT NULL,
	"status" "attempt_status" DEFAULT 'open' NOT NULL,
	"captured_millimes" integer,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payment_attempts_payment_ref_unique" UNIQUE("payment_ref"),
	CONSTRAINT "payment_attempts_paid_have_an_amount" CHECK (("payment_attempts"."status" = 'paid') = ("payment_attempts"."captured_millimes" is not null))
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"amount_millimes" integer NOT NULL,
	"status" "payout_status" DEFAULT 'pending' NOT NULL,
	"iban" text,
	"bank_reference" text,
	"sent_by" uuid,
	"sent_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payouts_order_id_unique" UNIQUE("order_id"),
	CONSTRAINT "payouts_amount_positive" CHECK ("payouts"."amount_millimes" > 0),
	CONSTRAINT "payouts_sent_have_proof" CHECK (("payouts"."status" = 'sent') = ("payouts"."sent_at" is not null and "payouts"."bank_reference" is not null))
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"title" text NOT NULL,
	"category" "category" NOT NULL,
	"price_millimes" integer NOT NULL,
	"stock" integer NOT NULL,
	"description" text NOT NULL,
	"photo_keys" uuid[] NOT NULL,
	"status" "product_status" NOT NULL,
	"hidden_reason" text,
	"stars_total" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"rating_rank" integer GENERATED ALWAYS AS (100 * stars_total / greatest(rating_count, 1) * 100000 + least(rating_count, 99999)) STORED NOT NULL,
	"title_words" "tsvector" DEFAULT '' NOT NULL,
	"all_words" "tsvector" DEFAULT '' NOT NULL,
	"published_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "products_stock_not_negative" CHECK ("products"."stock" >= 0),
	CONSTRAINT "products_price_not_negative" CHECK ("products"."price_millimes" >= 0),
	CONSTRAINT "products_published_are_complete" CHECK (not "products"."status" = 'published' or ("products"."price_millimes" >= 500 and cardinality("products"."photo_keys") > 0 and "products"."published_at" is not null and "products"."hidden_reason" is null)),
	CONSTRAINT "products_rating_in_range" CHECK ("products"."stars_total" between "products"."rating_count" and 5 * "products"."rating_count")
);
--> statement-breakpoint
CREATE TABLE "milestones" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"project_id" uuid NOT NULL,
	"note" text NOT NULL,
	"photo_keys" uuid[] NOT NULL,
	"percent" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "milestones_percent_in_range" CHECK ("milestones"."percent" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "project_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "project_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"project_id" uuid NOT NULL,
	"kind" "project_event_kind" NOT NULL,
	"quote_millimes" integer,
	"user_id" uuid,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"buyer_id" uuid NOT NULL,
	"business_name" text NOT NULL,
	"shop_id" uuid NOT NULL,
	"shop_name" text NOT NULL,
	"title" text NOT NULL,
	"type" "project_type" NOT NULL,
	"quantity" integer NOT NULL,
	"budget_millimes" integer NOT NULL,
	"deadline" date NOT NULL,
	"brief" text NOT NULL,
	"status" "project_status" DEFAULT 'sent' NOT NULL,
	"quote_millimes" integer,
	"order_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "projects_order_id_unique" UNIQUE("order_id"),
	CONSTRAINT "projects_amounts_positive" CHECK ("projects"."quantity" > 0 and "projects"."budget_millimes" > 0 and "projects"."quote_millimes" > 0),
	CONSTRAINT "projects_accepted_have_an_order" CHECK ("projects"."status" not in ('accepted', 'in_progress', 'completed') or "projects"."order_id" is not null)
);
--> statement-breakpoint
CREATE TABLE "qr_charges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"amount_millimes" integer NOT NULL,
	"status" "qr_charge_status" DEFAULT 'open' NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "qr_charges_amount_from_minimum" CHECK ("qr_charges"."amount_millimes" >= 500),
	CONSTRAINT "qr_charges_paid_have_a_time" CHECK (("qr_charges"."status" = 'paid') = ("qr_charges"."paid_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"payment_ref" text,
	"amount_millimes" integer NOT NULL,
	"reason" "refund_reason" NOT NULL,
	"owed_by" "refund_debtor" NOT NULL,
	"status" "refund_status" DEFAULT 'due' NOT NULL,
	"is_by_hand" boolean NOT NULL,
	"gateway_tries" integer DEFAULT 0 NOT NULL,
	"was_asked_of_gateway" boolean DEFAULT false NOT NULL,
	"next_try_at" timestamp (3) with time zone NOT NULL,
	"iban" text,
	"bank_reference" text,
	"sent_by" uuid,
	"sent_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "refunds_payment_ref_unique" UNIQUE("payment_ref"),
	CONSTRAINT "refunds_amount_not_negative" CHECK ("refunds"."amount_millimes" >= 0),
	CONSTRAINT "refunds_platform_owes_online_money" CHECK (("refunds"."owed_by" = 'platform') = ("refunds"."payment_ref" is not null)),
	CONSTRAINT "refunds_sent_have_a_time" CHECK (("refunds"."status" = 'sent') = ("refunds"."sent_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid,
	"product_id" uuid NOT NULL,
	"shop_id" uuid NOT NULL,
	"author_id" uuid,
	"stars" integer NOT NULL,
	"text" text NOT NULL,
	"reported" boolean DEFAULT false NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_one_per_order_line" UNIQUE("order_id","product_id"),
	CONSTRAINT "reviews_stars_in_range" CHECK ("reviews"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "vocabulary" (
	"word" text PRIMARY KEY NOT NULL,
	"typo_keys" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"state" text PRIMARY KEY NOT NULL,
	"provider" "provider" NOT NULL,
	"nonce" text NOT NULL,
	"code_verifier" text NOT NULL,
	"phone_challenge" text NOT NULL,
	"return_url" text,
	"authorization_code" text,
	"ticket_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_attempts_nonce_unique" UNIQUE("nonce"),
	CONSTRAINT "sign_in_attempts_ticket_hash_unique" UNIQUE("ticket_hash")
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"association_name" text NOT NULL,
	"name_words" "tsvector" DEFAULT '' NOT NULL,
	"description" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"governorate" "governorate" NOT NULL,
	"contact" text,
	"registration_number" text,
	"iban" text NOT NULL,
	"shipping_millimes" integer NOT NULL,
	"status" "shop_status" DEFAULT 'draft' NOT NULL,
	"status_reason" text,
	"requested_iban" text,
	"requested_association_name" text,
	"submitted_at" timestamp (3) with time zone,
	"verified_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"stars_total" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shops_owner_id_unique" UNIQUE("owner_id"),
	CONSTRAINT "shops_shipping_in_range" CHECK ("shops"."shipping_millimes" between 0 and 30000),
	CONSTRAINT "shops_iban_is_tunisian" CHECK ("shops"."iban" ~ '^TN59[0-9]{20}$' or "shops"."deleted_at" is not null),
	CONSTRAINT "shops_rating_in_range" CHECK ("shops"."stars_total" between "shops"."rating_count" and 5 * "shops"."rating_count")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider" "provider" NOT NULL,
	"subject" text NOT NULL,
	"role" "role",
	"name" text NOT NULL,
	"email" text,
	"photo_key" uuid,
	"company_name" text,
	"locale" "locale" DEFAULT 'fr' NOT NULL,
	"large_buttons" boolean DEFAULT false NOT NULL,
	"high_contrast" boolean DEFAULT false NOT NULL,
	"auto_speak" boolean DEFAULT false NOT NULL,
	"push_token" text,
	"deletion_requested_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_push_token_unique" UNIQUE("push_token"),
	CONSTRAINT "users_provider_subject_unique" UNIQUE("provider","subject")
);
--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_business_id_users_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_items" ADD CONSTRAINT "order_items_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_items" ADD CONSTRAINT "order_items_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_qr_charge_id_qr_charges_id_fk" FOREIGN KEY ("qr_charge_id") REFERENCES "public"."qr_charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_attempts" ADD CONSTRAINT "payment_attempts_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_sent_by_users_id_fk" FOREIGN KEY ("sent_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_events" ADD CONSTRAINT "project_events_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_events" ADD CONSTRAINT "project_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qr_charges" ADD CONSTRAINT "qr_charges_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_ref_payment_attempts_payment_ref_fk" FOREIGN KEY ("payment_ref") REFERENCES "public"."payment_attempts"("payment_ref") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_sent_by_users_id_fk" FOREIGN KEY ("sent_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shops" ADD CONSTRAINT "shops_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "certificates_by_business" ON "certificates" USING btree ("business_id","issued_at","id");--> statement-breakpoint
CREATE INDEX "inbox_items_by_user" ON "inbox_items" USING btree ("user_id","serial","id");--> statement-breakpoint
CREATE INDEX "inbox_items_by_order" ON "inbox_items" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "inbox_items_unread" ON "inbox_items" USING btree ("user_id","serial") WHERE not "inbox_items"."is_read";--> statement-breakpoint
CREATE INDEX "inbox_items_to_push" ON "inbox_items" USING btree ("created_at") WHERE not "inbox_items"."is_read" and not "inbox_items"."is_pushed";--> statement-breakpoint
CREATE INDEX "photos_by_owner" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "photos_unused" ON "photos" USING btree ("unused_since");--> statement-breakpoint
CREATE INDEX "notes_by_order" ON "notes" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "notes_by_project" ON "notes" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "order_events_by_order" ON "order_events" USING btree ("order_id","id");--> statement-breakpoint
CREATE INDEX "order_items_by_product" ON "order_items" USING btree ("product_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_one_paid_per_qr_charge" ON "orders" USING btree ("qr_charge_id") WHERE "orders"."qr_charge_id" is not null and "orders"."paid_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_by_project" ON "orders" USING btree ("project_id") WHERE "orders"."project_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_by_buyer" ON "orders" USING btree ("buyer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_shop" ON "orders" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_unpaid" ON "orders" USING btree ("created_at","id") WHERE "orders"."status" = 'awaiting_payment';--> statement-breakpoint
CREATE INDEX "orders_unanswered" ON "orders" USING btree ("paid_at") WHERE "orders"."status" = 'paid';--> statement-breakpoint
CREATE INDEX "orders_on_their_way" ON "orders" USING btree ("shipped_at") WHERE "orders"."status" = 'shipped';--> statement-breakpoint
CREATE INDEX "orders_with_a_problem" ON "orders" USING btree ("created_at","id") WHERE "orders"."problem_reported_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "payment_attempts_one_open" ON "payment_attempts" USING btree ("order_id") WHERE "payment_attempts"."status" = 'open';--> statement-breakpoint
CREATE INDEX "payment_attempts_by_order" ON "payment_attempts" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "payment_attempts_undecided" ON "payment_attempts" USING btree ("created_at") WHERE "payment_attempts"."status" in ('open', 'abandoned');--> statement-breakpoint
CREATE INDEX "payouts_by_shop" ON "payouts" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payouts_pending" ON "payouts" USING btree ("created_at","id") WHERE "payouts"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "products_by_shop" ON "products" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE INDEX "products_newest" ON "products" USING btree ("published_at","id") WHERE "products"."status" = 'published';--> statement-breakpoint
CREATE INDEX "products_newest_by_category" ON "products" USING btree ("category","published_at","id") WHERE "products"."status" = 'published';--> statement-breakpoint
CREATE INDEX "products_by_price" ON "products" USING btree ("price_millimes","id") WHERE "products"."status" = 'published';--> statement-breakpoint
CREATE INDEX "products_by_rating" ON "products" USING btree ("rating_rank","id") WHERE "products"."status" = 'published';--> statement-breakpoint
CREATE INDEX "products_by_title_word" ON "products" USING gin ("title_words") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "products_by_any_word" ON "products" USING gin ("all_words") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "products_hidden_by_moderator" ON "products" USING btree ("created_at","id") WHERE "products"."hidden_reason" is not null;--> statement-breakpoint
CREATE INDEX "milestones_by_project" ON "milestones" USING btree ("project_id","created_at");--> statement-breakpoint
CREATE INDEX "project_events_by_project" ON "project_events" USING btree ("project_id","id");--> statement-breakpoint
CREATE INDEX "projects_by_buyer" ON "projects" USING btree ("buyer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "projects_by_shop" ON "projects" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE INDEX "qr_charges_by_shop" ON "qr_charges" USING btree ("shop_id","paid_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "refunds_one_per_transfer" ON "refunds" USING btree ("order_id") WHERE "refunds"."owed_by" = 'shop';--> statement-breakpoint
CREATE INDEX "refunds_by_order" ON "refunds" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "refunds_due" ON "refunds" USING btree ("created_at","id") WHERE "refunds"."status" = 'due';--> statement-breakpoint
CREATE INDEX "reviews_by_product" ON "reviews" USING btree ("product_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_reported" ON "reviews" USING btree ("created_at","id") WHERE "reviews"."reported";--> statement-breakpoint
CREATE INDEX "vocabulary_by_typo" ON "vocabulary" USING gin ("typo_keys") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "shops_by_status" ON "shops" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "shops_by_place" ON "shops" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "shops_by_governorate" ON "shops" USING btree ("governorate","created_at","id");--> statement-breakpoint
CREATE INDEX "shops_by_name_word" ON "shops" USING gin ("name_words") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "shops_awaiting_moderator" ON "shops" USING btree ("submitted_at","id") WHERE "shops"."submitted_at" is not null;