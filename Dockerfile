FROM node:24-bookworm-slim

RUN apt-get update \
  && apt-get install --yes --no-install-recommends espeak-ng \
  && rm -rf /var/lib/apt/lists/*

ENV NODE_ENV=production PORT=3000
WORKDIR /app

COPY package.json package-lock.json ./
COPY shared/package.json shared/
COPY backend/package.json backend/
RUN npm ci --omit=dev --workspace=shared --workspace=backend && npm cache clean --force

COPY shared/src shared/src
COPY backend/content backend/content
COPY backend/migrations backend/migrations
COPY backend/src backend/src

USER node
EXPOSE 3000
HEALTHCHECK CMD node --eval "fetch('http://localhost:' + process.env.PORT + '/health').then((response) => process.exit(response.ok ? 0 : 1))"

# The variables and options below are those of `npm start`. They limit the resident memory of the process.
# All threads reuse each other's freed memory, and glibc returns a freed block of 128 KiB or more to the system.
ENV MALLOC_ARENA_MAX=1 MALLOC_MMAP_THRESHOLD_=131072
# The young generation is smaller and the heap grows more slowly than by default.
# Pretenuring is off, so that V8 never allocates the short-lived objects of requests directly in the old generation.
# Without helper threads for garbage collection, requests do not wait for a core while CVs and audio are processed.
CMD ["node", "--max-semi-space-size=8", "--heap-growing-percent=20", "--no-allocation-site-pretenuring", \
  "--v8-pool-size=1", "--no-parallel-scavenge", "backend/src/main.ts"]
