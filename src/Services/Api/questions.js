/** @returns {Promise<import('./schema').QuestionPage>} */
export async function fetchQuestionPage(client, {query, tag}, cursor) {
  const params = {query: query || undefined, tag: tag ?? undefined, cursor};
  return (await client.get('/questions', {params})).data;
}

/** @returns {Promise<import('./schema').QuestionThread>} */
export async function fetchThread(client, questionId) {
  return (await client.get(`/questions/${questionId}`)).data;
}

export async function putQuestion(client, {id, title, body, tags}) {
  await client.put(`/questions/${id}`, {title, body, tags});
}

export async function deleteQuestion(client, questionId) {
  await client.delete(`/questions/${questionId}`);
}

export async function putAnswer(client, {id, questionId, body}) {
  await client.put(`/answers/${id}`, {questionId, body});
}

export async function deleteAnswer(client, answerId) {
  await client.delete(`/answers/${answerId}`);
}

export async function putVote(client, answerId) {
  await client.put(`/answers/${answerId}/vote`);
}

export async function deleteVote(client, answerId) {
  await client.delete(`/answers/${answerId}/vote`);
}
