# One backend node with its PostgreSQL and Redis. Settings come from deploy/.env; see
# docs/backend.md. Put a TLS-terminating proxy in front of port 8080. Uploads go to an existing
# bucket on an S3-compatible service.
name: fivestack

x-backend: &backend
  build:
    context: ../backend
    dockerfile: ../deploy/Dockerfile
  env_file: .env
  environment:
    DATABASE_URL: postgres://fivestack:${POSTGRES_PASSWORD:?}@postgres:5432/fivestack?pool_max_conns=20
    REDIS_URL: redis://redis:6379
    METRICS_ADDRESS: ':9090'
    S3_ENDPOINT: ${S3_ENDPOINT:?}
    S3_BUCKET: ${S3_BUCKET:?}

services:
  migrate:
    <<: *backend
    command: migrate
    depends_on:
      postgres: { condition: service_healthy }

  backend:
    <<: *backend
    restart: unless-stopped
    stop_grace_period: 30s
    ports:
      - 127.0.0.1:8080:8080
    depends_on:
      migrate: { condition: service_completed_successfully }
      redis: { condition: service_healthy }

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: fivestack
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username fivestack
      interval: 5s

  redis:
    image: redis:7
    restart: unless-stopped
    command: redis-server --appendonly yes --maxmemory-policy noeviction
    volumes:
      - redis:/data
    healthcheck:
      test: redis-cli ping
      interval: 5s

volumes:
  postgres:
  redis:
