CREATE TYPE "public"."unit" AS ENUM('piece', 'box', 'pack', 'set', 'pair', 'roll', 'can', 'unit', 'kg', 'litre', 'metre');--> statement-breakpoint
CREATE TYPE "public"."claim_reason" AS ENUM('damaged', 'wrong_item', 'not_received');--> statement-breakpoint
CREATE TYPE "public"."claim_status" AS ENUM('open', 'resolved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."category_id" AS ENUM('cutting-tools', 'power-hand-tools', 'safety', 'abrasives-adhesives', 'facility-furniture');--> statement-breakpoint
CREATE TYPE "public"."company_kind" AS ENUM('buyer', 'seller');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('en', 'hi');--> statement-breakpoint
CREATE TYPE "public"."verification_status" AS ENUM('pending', 'verified', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."file_kind" AS ENUM('image', 'pdf', 'drawing');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('payment_pending', 'placed', 'partially_shipped', 'completed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."payment_mode" AS ENUM('online', 'credit');--> statement-breakpoint
CREATE TYPE "public"."sub_order_status" AS ENUM('placed', 'accepted', 'rejected', 'shipped', 'in_transit', 'delivered', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."tax_split" AS ENUM('intra', 'inter');--> statement-breakpoint
CREATE TYPE "public"."quote_status" AS ENUM('sent', 'accepted', 'lost', 'expired');--> statement-breakpoint
CREATE TYPE "public"."rfq_status" AS ENUM('open', 'quoted', 'accepted', 'closed', 'expired');--> statement-breakpoint
CREATE TYPE "public"."shipping_zone" AS ENUM('local', 'regional', 'national');--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "addresses_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"label" text NOT NULL,
	"line1" text NOT NULL,
	"city" text NOT NULL,
	"pincode" text NOT NULL,
	"state_code" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"contact_name" text,
	"contact_phone" text
);
--> statement-breakpoint
CREATE TABLE "otp_challenges" (
	"phone_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" timestamp with time zone NOT NULL,
	"wrong_try_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp with time zone,
	"recent_send_times" timestamp with time zone[] DEFAULT '{}' NOT NULL,
	"recent_failure_times" timestamp with time zone[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"predecessor_hash" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_token_hash" text,
	"push_token" text,
	"refreshed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_pushToken_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "cart_lines" (
	"user_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "cart_lines_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"qty" integer NOT NULL,
	CONSTRAINT "cart_lines_user_id_product_id_pk" PRIMARY KEY("user_id","product_id"),
	CONSTRAINT "cart_lines_qty_positive" CHECK ("cart_lines"."qty" > 0)
);
--> statement-breakpoint
CREATE TABLE "cart_quotes" (
	"user_id" uuid NOT NULL,
	"quote_id" uuid NOT NULL,
	CONSTRAINT "cart_quotes_user_id_quote_id_pk" PRIMARY KEY("user_id","quote_id")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seller_id" uuid NOT NULL,
	"sku" text NOT NULL,
	"category_id" "category_id" NOT NULL,
	"product_type" text NOT NULL,
	"name" text NOT NULL,
	"brand" text NOT NULL,
	"part_number" text,
	"description" text NOT NULL,
	"specs" jsonb NOT NULL,
	"hsn" text NOT NULL,
	"gst_rate_pct" integer NOT NULL,
	"unit" "unit" NOT NULL,
	"price_tiers" jsonb NOT NULL,
	"stock" integer NOT NULL,
	"weight_grams" integer NOT NULL,
	"country_of_origin" text NOT NULL,
	"images" text[] NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "products_sellerId_sku_unique" UNIQUE("seller_id","sku"),
	CONSTRAINT "products_stock_not_negative" CHECK ("products"."stock" >= 0)
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "claims_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1001 CACHE 1),
	"sub_order_id" uuid NOT NULL,
	"reason" "claim_reason" NOT NULL,
	"description" text NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"status" "claim_status" NOT NULL,
	"outcome" text,
	"refund_paise" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"closed_at" timestamp with time zone,
	CONSTRAINT "claims_number_unique" UNIQUE("number"),
	CONSTRAINT "claims_refund" CHECK ("claims"."refund_paise" = 0 or ("claims"."refund_paise" > 0 and "claims"."status" = 'resolved'))
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "company_kind" NOT NULL,
	"legal_name" text NOT NULL,
	"gstin" text NOT NULL,
	"state_code" text NOT NULL,
	"billing_address" jsonb NOT NULL,
	"verification" "verification_status" NOT NULL,
	"rejection_reason" text,
	"categories" "category_id"[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"name" text,
	"language" "language" DEFAULT 'en' NOT NULL,
	"company_id" uuid,
	"joined_at" timestamp with time zone,
	"is_team_manager" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uploaded_by" uuid,
	"name" text NOT NULL,
	"kind" "file_kind" NOT NULL,
	"content_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"is_attached" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"result" json,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sub_order_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"invoice_no" text NOT NULL,
	"invoice_date" date NOT NULL,
	"number_key" text NOT NULL,
	"is_current" boolean NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "orders_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 10001 CACHE 1),
	"buyer_company_id" uuid NOT NULL,
	"placed_by" uuid NOT NULL,
	"buyer" jsonb NOT NULL,
	"address_id" uuid NOT NULL,
	"delivery_address" jsonb NOT NULL,
	"contact_name" text,
	"contact_phone" text,
	"po_number" text,
	"status" "order_status" NOT NULL,
	"payment_mode" "payment_mode" NOT NULL,
	"payment_ref" text,
	"payment_deadline" timestamp with time zone,
	"total_paise" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"confirmed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "sub_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sub_orders_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"seller" jsonb NOT NULL,
	"lines" jsonb NOT NULL,
	"tax_split" "tax_split" NOT NULL,
	"subtotal_paise" bigint NOT NULL,
	"shipping_paise" bigint NOT NULL,
	"tax_paise" bigint NOT NULL,
	"total_paise" bigint NOT NULL,
	"status" "sub_order_status" NOT NULL,
	"eta" date NOT NULL,
	"courier" text,
	"awb" text,
	"delivered_at" timestamp with time zone,
	CONSTRAINT "sub_orders_total" CHECK ("sub_orders"."total_paise" = "sub_orders"."subtotal_paise" + "sub_orders"."shipping_paise" + "sub_orders"."tax_paise")
);
--> statement-breakpoint
CREATE TABLE "tracking_events" (
	"number" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "tracking_events_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"sub_order_id" uuid NOT NULL,
	"status" "sub_order_status" NOT NULL,
	"note" text,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pincodes" (
	"pincode" text PRIMARY KEY NOT NULL,
	"district" text NOT NULL,
	"state_code" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "quotes_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"rfq_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"lines" jsonb NOT NULL,
	"lead_days" integer NOT NULL,
	"valid_until" date NOT NULL,
	"status" "quote_status" NOT NULL,
	"order_deadline" timestamp with time zone,
	"sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "quotes_rfqId_sellerId_unique" UNIQUE("rfq_id","seller_id")
);
--> statement-breakpoint
CREATE TABLE "rfqs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "rfqs_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 2001 CACHE 1),
	"buyer_company_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"title" text NOT NULL,
	"category_id" "category_id" NOT NULL,
	"items" jsonb NOT NULL,
	"attachment_ids" uuid[] NOT NULL,
	"needed_by" date NOT NULL,
	"pincode" text NOT NULL,
	"state_code" text NOT NULL,
	"status" "rfq_status" NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shipping_rules" (
	"seller_id" uuid NOT NULL,
	"zone" "shipping_zone" NOT NULL,
	"origin_pincode" text NOT NULL,
	"base_days" integer NOT NULL,
	"fee_paise" bigint NOT NULL,
	"free_above_paise" bigint,
	CONSTRAINT "shipping_rules_seller_id_zone_pk" PRIMARY KEY("seller_id","zone"),
	CONSTRAINT "shipping_rules_not_negative" CHECK ("shipping_rules"."base_days" >= 0 and "shipping_rules"."fee_paise" >= 0)
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invitations_companyId_phone_unique" UNIQUE("company_id","phone")
);
--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cart_lines" ADD CONSTRAINT "cart_lines_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cart_lines" ADD CONSTRAINT "cart_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cart_quotes" ADD CONSTRAINT "cart_quotes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cart_quotes" ADD CONSTRAINT "cart_quotes_quote_id_quotes_id_fk" FOREIGN KEY ("quote_id") REFERENCES "public"."quotes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_seller_id_companies_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_sub_order_id_sub_orders_id_fk" FOREIGN KEY ("sub_order_id") REFERENCES "public"."sub_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_sub_order_id_sub_orders_id_fk" FOREIGN KEY ("sub_order_id") REFERENCES "public"."sub_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_seller_id_companies_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_buyer_company_id_companies_id_fk" FOREIGN KEY ("buyer_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_placed_by_users_id_fk" FOREIGN KEY ("placed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sub_orders" ADD CONSTRAINT "sub_orders_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sub_orders" ADD CONSTRAINT "sub_orders_seller_id_companies_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracking_events" ADD CONSTRAINT "tracking_events_sub_order_id_sub_orders_id_fk" FOREIGN KEY ("sub_order_id") REFERENCES "public"."sub_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_rfq_id_rfqs_id_fk" FOREIGN KEY ("rfq_id") REFERENCES "public"."rfqs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_seller_id_companies_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rfqs" ADD CONSTRAINT "rfqs_buyer_company_id_companies_id_fk" FOREIGN KEY ("buyer_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rfqs" ADD CONSTRAINT "rfqs_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipping_rules" ADD CONSTRAINT "shipping_rules_seller_id_companies_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "addresses_company_id_number_index" ON "addresses" USING btree ("company_id","number");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_created_at_index" ON "refresh_tokens" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "claims_sub_order_id_index" ON "claims" USING btree ("sub_order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "claims_open" ON "claims" USING btree ("sub_order_id") WHERE "claims"."status" = 'open';--> statement-breakpoint
CREATE INDEX "companies_gstin_index" ON "companies" USING btree ("gstin");--> statement-breakpoint
CREATE UNIQUE INDEX "companies_verified_seller_gstin" ON "companies" USING btree ("gstin") WHERE "companies"."kind" = 'seller' and "companies"."verification" = 'verified';--> statement-breakpoint
CREATE INDEX "users_company_id_index" ON "users" USING btree ("company_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_team_manager" ON "users" USING btree ("company_id") WHERE "users"."is_team_manager";--> statement-breakpoint
CREATE INDEX "files_uploaded_by_index" ON "files" USING btree ("uploaded_by");--> statement-breakpoint
CREATE INDEX "files_unattached" ON "files" USING btree ("created_at") WHERE not "files"."is_attached";--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "invoices_file_id_index" ON "invoices" USING btree ("file_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_current" ON "invoices" USING btree ("sub_order_id") WHERE "invoices"."is_current";--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_seller_number" ON "invoices" USING btree ("seller_id","number_key") WHERE "invoices"."is_current";--> statement-breakpoint
CREATE INDEX "notifications_user_id_number_index" ON "notifications" USING btree ("user_id","number");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE not "notifications"."is_read";--> statement-breakpoint
CREATE INDEX "orders_buyer_company_id_number_index" ON "orders" USING btree ("buyer_company_id","number");--> statement-breakpoint
CREATE INDEX "orders_awaiting_payment" ON "orders" USING btree ("payment_deadline") WHERE "orders"."status" = 'payment_pending';--> statement-breakpoint
CREATE INDEX "sub_orders_order_id_index" ON "sub_orders" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "sub_orders_seller_id_number_index" ON "sub_orders" USING btree ("seller_id","number");--> statement-breakpoint
CREATE INDEX "tracking_events_sub_order_id_index" ON "tracking_events" USING btree ("sub_order_id");--> statement-breakpoint
CREATE INDEX "pincodes_lat_lng_index" ON "pincodes" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "quotes_seller_id_number_index" ON "quotes" USING btree ("seller_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "quotes_one_accepted" ON "quotes" USING btree ("rfq_id") WHERE "quotes"."status" = 'accepted';--> statement-breakpoint
CREATE INDEX "rfqs_buyer_company_id_number_index" ON "rfqs" USING btree ("buyer_company_id","number");--> statement-breakpoint
CREATE INDEX "invitations_phone_index" ON "invitations" USING btree ("phone");