# One backend node with PostgreSQL, Redis, S3-compatible storage and coturn, on one Linux host.
# Settings come from deploy/.env; see docs/operations.md. Put a TLS proxy in front of port 8080.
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
    S3_ENDPOINT: http://storage:8333
    S3_BUCKET: fivestack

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
    ulimits:
      nofile: 262144
    ports:
      - 127.0.0.1:8080:8080
    depends_on:
      migrate: { condition: service_completed_successfully }
      redis: { condition: service_healthy }
      storage: { condition: service_started }

  postgres:
    image: postgres:15
    restart: unless-stopped
    command: postgres -c random_page_cost=1.1
    shm_size: 256m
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

  # Creates the bucket at the first upload. Only its S3 port checks credentials, so publish no port.
  storage:
    image: chrislusf/seaweedfs:4.18
    restart: unless-stopped
    command: server -s3 -dir=/data
    environment:
      AWS_ACCESS_KEY_ID: ${S3_ACCESS_KEY:?}
      AWS_SECRET_ACCESS_KEY: ${S3_SECRET_KEY:?}
    volumes:
      - storage:/data

  # The relay needs the host's address and thousands of UDP ports.
  coturn:
    image: coturn/coturn:4.6.1
    restart: unless-stopped
    network_mode: host
    command:
      - -c
      - /etc/coturn/turnserver.conf
      - --realm=${TURN_REALM:?}
      - --static-auth-secret=${TURN_SECRET:?}
    volumes:
      - ./turnserver.conf:/etc/coturn/turnserver.conf:ro

volumes:
  postgres:
  redis:
  storage:
