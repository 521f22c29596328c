FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm run build

FROM node:24-bookworm-slim
WORKDIR /app
COPY --from=build /source/package.json ./
COPY --from=build /source/bin bin
COPY --from=build /source/dist dist
RUN mkdir /data && chown node /data
USER node
ENV NODE_ENV=production DATA_DIR=/data PORT=8080
VOLUME /data
EXPOSE 8080
ENTRYPOINT ["node", "bin/campus-health.mjs"]
CMD ["serve"]
