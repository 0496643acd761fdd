# PostgreSQL instead of SQLite: docker compose -f compose.yaml -f compose.postgres.yaml up -d
services:
  app:
    environment:
      DATABASE_URL: postgres://family:${POSTGRES_PASSWORD}@postgres/family
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: family
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Put POSTGRES_PASSWORD, in letters and digits, into .env}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username family
      interval: 5s
      start_period: 1m
    volumes:
      - postgres:/var/lib/postgresql/data

volumes:
  postgres:
