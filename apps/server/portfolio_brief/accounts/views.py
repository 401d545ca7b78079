from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portfolio_brief.accounts.authentication import get_request_user
from portfolio_brief.accounts.serializers import ProfileSerializer
from portfolio_brief.accounts.services import delete_account, update_profile


@extend_schema(tags=["profile"], request=ProfileSerializer, responses=ProfileSerializer)
class ProfileView(APIView):
    @extend_schema(operation_id="getProfile")
    def get(self, request: Request) -> Response:
        return Response(ProfileSerializer(get_request_user(request)).data)

    @extend_schema(operation_id="updateProfile")
    def patch(self, request: Request) -> Response:
        user = get_request_user(request)
        serializer = ProfileSerializer(user, data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        update_profile(user, serializer.validated_data)
        return Response(ProfileSerializer(user).data)


class AccountView(APIView):
    @extend_schema(operation_id="deleteAccount", tags=["profile"], responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
