# Settings come from .env; see docs/operating.md. Only the server's port is published, and only to the TLS proxy.
services:
  server:
    build: .
    restart: unless-stopped
    stop_grace_period: 30s
    ports: ['127.0.0.1:3000:3000']
    env_file: .env
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?}
      TRUST_PROXY: ${TRUST_PROXY:?}
      SIGNING_KEY: ${SIGNING_KEY:?}
      DATABASE_URL: postgres://postgres:${POSTGRES_PASSWORD:?}@postgres/postgres
      REDIS_URL: redis://redis
      S3_ENDPOINT: http://photos:8333
      S3_BUCKET: photos
      S3_ACCESS_KEY_ID: mercado-textil
      S3_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:?}
    volumes: ['server:/data']
    depends_on:
      postgres: { condition: service_healthy }
      redis: { condition: service_healthy }
      photos: { condition: service_healthy }

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ['postgres:/var/lib/postgresql/data']
    healthcheck:
      test: [CMD, pg_isready, -h, 127.0.0.1]
      interval: 5s

  redis:
    image: redis:7
    restart: unless-stopped
    command: [redis-server, --save, '']
    healthcheck:
      test: [CMD, redis-cli, ping]
      interval: 5s

  # Never publish its ports: the filer serves private photos to anyone.
  photos:
    image: chrislusf/seaweedfs:4.18
    restart: unless-stopped
    command: >-
      server -s3 -ip=127.0.0.1 -ip.bind=127.0.0.1 -s3.ip.bind=0.0.0.0 -s3.port.iceberg=0
      -master.telemetry=false -master.volumeSizeLimitMB=256 -volume.max=0
    environment:
      AWS_ACCESS_KEY_ID: mercado-textil
      AWS_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:?}
    volumes: ['photos:/data']
    healthcheck:
      test: [CMD, wget, -q, -O, /dev/null, 'http://127.0.0.1:8333/healthz']
      interval: 5s
      start_period: 60s

volumes:
  server:
  postgres:
  photos:
