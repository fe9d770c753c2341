# Build from this directory: docker build --tag platepin-server .
FROM node:20.20-bookworm-slim AS build
WORKDIR /app
COPY package.json package-lock.json ./
RUN npm ci
COPY tsconfig.json tsconfig.build.json ./
COPY src src
RUN npm run build && npm ci --omit=dev

FROM node:20.20-bookworm-slim
WORKDIR /app
# MALLOC_ARENA_MAX limits the memory that glibc retains after sharp's threads have freed it.
ENV NODE_ENV=production PORT=4000 MEDIA_DIRECTORY=/var/lib/platepin/media MALLOC_ARENA_MAX=2
RUN install -d -o node -g node "$MEDIA_DIRECTORY"
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/dist dist
# The operator commands in package.json run from the sources.
COPY package.json tsconfig.json ./
COPY src src
COPY migrations migrations
COPY data data

USER node
VOLUME /var/lib/platepin/media
EXPOSE 4000
HEALTHCHECK --start-period=30s CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
# Without npm in between, so that the server receives SIGTERM.
CMD ["node", "--enable-source-maps", "dist/main.js"]
