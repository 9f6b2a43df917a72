# Build from the repository's root: docker build -f deploy/Dockerfile .
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp \
  && npm install --global --prefix /opt/bookkeeping /tmp/self-employed-bookkeeping-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/bookkeeping /opt/bookkeeping
ENV PATH=/opt/bookkeeping/bin:$PATH HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data /backups
USER node
WORKDIR /backups
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((answer) => process.exit(answer.ok ? 0 : 1))"]
ENTRYPOINT ["self-employed-bookkeeping"]
