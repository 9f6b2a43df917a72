# Settings go in deploy/.env. See docs/hosting.md.
name: bookkeeping

services:
  app:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    restart: unless-stopped
    ports:
      # Loopback only: an HTTPS proxy on this machine faces the network.
      - 127.0.0.1:3000:3000
    environment:
      DATABASE_URL: postgres://bookkeeping@database/bookkeeping
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in deploy/.env}
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
      ALLOW_SIGN_UPS: ${ALLOW_SIGN_UPS:-}
      TRUST_PROXY: 'true'
    volumes:
      - data:/data
      - backups:/backups
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: bookkeeping
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in deploy/.env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username bookkeeping
      interval: 5s
      retries: 12

volumes:
  data:
  backups:
  database:
